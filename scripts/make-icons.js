// Draws every launcher, notification and launch image from src/assets/mark.svg.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname } = require('node:path');
const { Resvg } = require('@resvg/resvg-js');
const { PNG } = require('pngjs');

const MARK = readFileSync('src/assets/mark.svg', 'utf8');
const ACCENT = '#C2410C';
const IOS_IMAGES = 'ios/Termpenny/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** `mark` and `corner` are percentages of the width. With no corner there is no ground. */
function draw(pixels, { mark, corner }) {
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100" height="100" rx="${corner}" fill="${ACCENT}"/>`;
  const margin = (100 - mark) / 2;
  const placed = MARK.replace(
    '<svg',
    `<svg x="${margin}" y="${margin}" width="${mark}" height="${mark}"`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}${placed}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixels } })
    .render()
    .asPng();
}

// The App Store refuses an icon with an alpha channel.
const withoutAlpha = png =>
  PNG.sync.write(PNG.sync.read(png), { colorType: 2 });

function save(path, png) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, png);
}

save(
  `${IOS_IMAGES}/AppIcon.appiconset/icon.png`,
  withoutAlpha(draw(1024, { mark: 68, corner: 0 })),
);

for (const scale of [2, 3]) {
  save(
    `${IOS_IMAGES}/LaunchMark.imageset/mark@${scale}x.png`,
    draw(96 * scale, { mark: 68, corner: 28 }),
  );
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  save(`${mipmap}/ic_launcher.png`, draw(48 * scale, { mark: 68, corner: 22 }));
  save(`${mipmap}/ic_launcher_foreground.png`, draw(108 * scale, { mark: 48 }));
  save(`${drawable}/ic_notification.png`, draw(24 * scale, { mark: 92 }));
  save(
    `${drawable}/launch_mark.png`,
    draw(96 * scale, { mark: 68, corner: 28 }),
  );
}
