// What a person does and sees. Each step waits until it can be done.
import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';

const PATIENCE_MS = 60_000;
const LONGEST_PAUSE_MS = 160;

const isText = ({ type }) => type === 'Text';

/** Retries `check` until it stops throwing. A failure tells what the screen showed. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (let pause = 10; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw new Error(`${error.message}\nOn screen: ${shownText()}`);
      await setTimeout(pause);
    }
  }
}

function shownText() {
  const texts = screen.queryAllByText(/./).flatMap(({ children }) => children);
  return texts.filter((text) => typeof text === 'string').join(' | ');
}

/** A browser draws such text, and a phone crashes. */
function strayText(node = { children: [screen.toJSON()].flat() }) {
  if (typeof node === 'string') return [node];
  return node && !isText(node) ? (node.children ?? []).flatMap((child) => strayText(child)) : [];
}

/** Of several, the last is in front: a dialog's button, not the one that opened the dialog. */
async function find(what, query) {
  const found = await eventually(() => {
    const last = query().at(-1);
    if (!last) throw new Error(`There is no ${what}.`);
    return last;
  });
  expect(strayText()).toEqual([]);
  return found;
}

export const sees = (text) => find(`text "${text}"`, () => screen.queryAllByText(text));

export const labelled = (label) =>
  find(`label "${label}"`, () => screen.queryAllByLabelText(label));

export const control = (role, filter) =>
  find(`${role} "${filter.name}"`, () => screen.queryAllByRole(role, filter));

export const heading = (name) => control('heading', { name });

export const isDisabled = (name) => control('button', { name, disabled: true });

export const gone = (text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function press(name, role = 'button') {
  const target = await control(role, { name, disabled: false, busy: false });
  await act(async () => void fireEvent.press(target));
}

export async function type(label, text) {
  const field = await labelled(label);
  await act(async () => fireEvent.changeText(field, text));
}
