// What a person can see and touch.
import { dispatch, isText, mountedNodes, root } from './fabric.js';

// Far enough apart that no two presses are a double tap.
const STRIDE = 100;
let presses = 0;
let edits = 0;

const isHidden = ({ props }) =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

function shownChildren({ name, children }) {
  return (name === 'RNSScreenStack' ? children.slice(-1) : children).filter((child) => !isHidden(child));
}

function textOf(node) {
  if (node.name === 'RCTRawText') return node.props.text;
  return shownChildren(node)
    .map(textOf)
    .filter(Boolean)
    .join(isText(node) ? '' : ' ');
}

function describe(node) {
  const { role, accessibilityRole, accessibilityLabel, accessibilityState, text } = node.props;
  if (/TextInput/.test(node.name))
    return [{ tag: node.tag, role: 'textbox', name: accessibilityLabel, text }];
  const own = { tag: node.tag, role: role ?? accessibilityRole, ...accessibilityState };
  if (isText(node)) return [{ ...own, name: textOf(node), text: textOf(node) }];
  const inside = shownChildren(node).flatMap(describe);
  return own.role ? [{ ...own, name: accessibilityLabel ?? textOf(node) }, ...inside] : inside;
}

// Texts, controls and fields in reading order. An open sheet hides what is beneath it.
export function read() {
  const modals = mountedNodes().filter(({ name }) => /ModalHostView$/.test(name));
  return describe(modals.at(-1) ?? root);
}

export const findViews = (viewName) =>
  mountedNodes()
    .filter(({ name }) => name.includes(viewName))
    .map(({ tag, props }) => ({ tag, props }));

export function press(tag) {
  const place = { pageX: 1 + (presses++ % 50) * STRIDE, pageY: 1, locationX: 1, locationY: 1 };
  const touch = { ...place, identifier: 0, target: tag, timestamp: Date.now() };
  dispatch(tag, 'TouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  dispatch(tag, 'TouchEnd', { ...touch, touches: [], changedTouches: [touch] });
}

export function swipeBack() {
  const { children } = mountedNodes().findLast(({ name }) => name === 'RNSScreenStack');
  if (children.length > 1) dispatch(children.at(-1).tag, 'Dismissed', { dismissCount: 1 });
}

export const type = (tag, text) => dispatch(tag, 'Change', { text, eventCount: ++edits });
