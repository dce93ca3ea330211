// Lists the catalogue's dead links. It needs the internet, so it is not part of CI.
import { readFileSync } from 'node:fs';
import { check } from 'linkinator';

const LINK_FIELDS = ['url', 'website', 'moneyHelpUrl', 'studentPlanUrl'];
const cataloguePath = process.argv[2] ?? 'src/assets/data/catalogue.json';

const rows = Object.values(
  JSON.parse(readFileSync(cataloguePath, 'utf8')),
).flat();
const uses = rows.flatMap(row =>
  LINK_FIELDS.filter(field => row[field]).map(field => ({
    id: row.id ?? row.catalogId,
    url: new URL(row[field]).href,
  })),
);
const urls = new Set(uses.map(use => use.url));

const { links } = await check({
  path: [...urls],
  // Only the catalogue's own links, not those on the pages they lead to.
  linksToSkip: async url => !urls.has(url),
  concurrency: 10,
  timeout: 20_000,
});

const dead = links.filter(link => link.state === 'BROKEN' && !link.parent);
for (const { url, status } of dead) {
  const ids = uses.filter(use => use.url === url).map(use => use.id);
  console.log(`${status || 'no answer'}\t${url}\t${ids.join(', ')}`);
}
console.log(`${dead.length} of ${urls.size} links are dead`);
process.exitCode = dead.length === 0 ? 0 : 1;
