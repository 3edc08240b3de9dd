// Fabric's tree of views. Nothing is laid out: a view that fills or scrolls gets the window, any other a row.
import { fault, post } from './host.js';

const ROW = 60;
const PRIORITIES = {
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_DefaultEventPriority: 4,
};

// On iOS these come from view managers of the old architecture.
const LEGACY_VIEWS = { AIRMapCircle: { NativeProps: {} }, AIRMapPolyline: { NativeProps: {} } };

export const root = { tag: 1, name: 'Root', props: {}, children: [] };
// Each mounted view's `{ node, parent, index }` by its tag.
let mounted = new Map();
let handleEvent;
let setup;

export const isText = ({ name }) => /Text(Input|InputView)?$|TSpan/.test(name) && name !== 'RCTRawText';
export const mountedNodes = () => Array.from(mounted.values(), ({ node }) => node);

export function dispatch(tag, name, payload) {
  const handle = mounted.get(tag)?.node.handle;
  if (handle) handleEvent(handle, `top${name}`, { target: tag, ...payload });
}

export function frameOf({ tag }) {
  const { node, index } = mounted.get(tag) ?? { node: root, index: 0 };
  const { width, height } = setup.window;
  const isFull = node.props.flex === 1 || /ScrollView$/.test(node.name);
  return isFull
    ? { x: 0, y: 0, width, height }
    : { x: 0, y: index * ROW, width, height: ROW * (node.children.length || 1) };
}

function appendChild(parent, child) {
  parent.children.push(child);
  if (child.name !== 'RCTRawText') return;
  if (!isText(parent)) fault(`Text outside <Text>: "${child.props.text}"`);
  if (parent.props.fontFamily === setup.iconFont && child.props.text === '?') fault('An icon is missing');
}

function announce(node) {
  if (node.name === 'RNMapsMapView') dispatch(node.tag, 'MapReady');
  const frame = frameOf(node);
  if (node.props.onLayout) dispatch(node.tag, 'Layout', { layout: frame });
  if (node.name === 'RNCSafeAreaProvider')
    dispatch(node.tag, 'InsetsChange', { frame, insets: setup.insets });
}

function completeRoot(rootTag, { children }) {
  const before = mounted;
  mounted = new Map();
  root.children = children;
  (function note(parent) {
    parent.children.forEach((node, index) => {
      mounted.set(node.tag, { node, parent, index });
      note(node);
    });
  })(root);

  const nodes = mountedNodes();
  const fresh = nodes.filter(({ tag }) => !before.has(tag));
  if (fresh.length) setTimeout(() => fresh.forEach(announce));
  const modals = nodes.filter(({ name, props }) => /ModalHostView$/.test(name) && props.visible);
  post(
    'modals',
    modals.map(({ tag }) => tag),
  );
}

// A real node shows JavaScript nothing, so a worklet that captures one must not copy its tree.
const newNode = (tag, name, handle, props, children) =>
  Object.defineProperties(
    { tag, name },
    { handle: { value: handle }, props: { value: props }, children: { value: children } },
  );
const withProps = (node, props, children) =>
  newNode(node.tag, node.name, node.handle, { ...node.props, ...props }, children);
const boxOf = (node) => Object.values(frameOf(node));

const measuring = {
  measure: (node, done) => done(...boxOf(node), 0, 0),
  measureInWindow: (node, done) => done(...boxOf(node)),
  measureLayout: (node, relative, fail, done) => done(...boxOf(node)),
  getBoundingClientRect: boxOf,
  setNativeProps() {},
};

export const fabricModules = {
  NativeDOMCxx: {
    ...measuring,
    linkRootNode: () => root,
    isConnected: ({ tag }) => mounted.has(tag),
    getParentNode: ({ tag }) => mounted.get(tag)?.parent.handle,
    getChildNodes: ({ tag }) => mounted.get(tag)?.node.children.map(({ handle }) => handle) ?? [],
  },
};

export function installFabric(options) {
  setup = options;
  globalThis.RN$LegacyInterop_UIManager_getConstants = () => ({ ...LEGACY_VIEWS });
  globalThis.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => null;
  globalThis.__nativeComponentRegistry__hasComponent = () => true;
  globalThis.nativeFabricUIManager = {
    ...measuring,
    ...PRIORITIES,
    unstable_getCurrentEventPriority: () => PRIORITIES.unstable_DefaultEventPriority,
    createNode: (tag, name, rootTag, props, handle) => newNode(tag, name, handle, { ...props }, []),
    cloneNodeWithNewChildren: (node) => withProps(node, {}, []),
    cloneNodeWithNewProps: (node, props) => withProps(node, props, [...node.children]),
    cloneNodeWithNewChildrenAndProps: (node, props) => withProps(node, props, []),
    createChildSet: () => ({ name: root.name, props: {}, children: [] }),
    appendChild,
    appendChildToSet: appendChild,
    completeRoot,
    registerEventHandler: (handler) => (handleEvent = handler),
    findShadowNodeByTag_DEPRECATED: (tag) => mounted.get(tag)?.node,
    dispatchCommand() {},
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
  };
}
