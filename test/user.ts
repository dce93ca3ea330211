import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { Card } from '../src/components/Card';

/** Lets saves and other promises finish. */
export const settle = () =>
  act(() => new Promise(resolve => setImmediate(resolve)));

export const button = name => screen.getByRole('button', { name });

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export const tap = (name, role = 'button') =>
  press(screen.getByRole(role, { name }));

export const tab = name =>
  screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });

export const openTab = name => press(tab(name));

export const option = (group, name) =>
  within(screen.getByLabelText(group)).getByRole('radio', { name });

export const choose = (group, name) => press(option(group, name));

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function pickDate(label, date) {
  await tap(new RegExp(`^${label}:`));
  await type('Date picker', date);
}

export async function pickUniversity(query, name) {
  await tap(/^University:/);
  await type('Search universities', query);
  await tap(name);
}

/** Back as the native stack reports it: the header's chevron, or a swipe. */
export async function goBack() {
  const top = screen.UNSAFE_root.findAll(
    node =>
      node.type === 'RNSScreen' &&
      node.props.onDismissed &&
      node.props.screenId,
  ).at(-1);
  const handler = top.props.preventNativeDismiss
    ? 'onNativeDismissCancelled'
    : 'onDismissed';
  act(() => top.props[handler]({ nativeEvent: { dismissCount: 1 } }));
  await settle();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

const closest = (node, matches) =>
  matches(node) ? node : closest(node.parent, matches);

/** The row that a screen reader reads as one, found by its label. */
export const row = label =>
  closest(
    screen.getByText(label),
    node => node.type === 'View' && node.props.accessible,
  );

export const card = title =>
  closest(
    screen.getByRole('heading', { name: title }),
    node => node.type === Card,
  ).findAllByType('View')[0];
