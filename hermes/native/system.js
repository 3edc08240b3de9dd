// The modules that every screen needs, and those that only hand over to another app.
export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const FRAME_MS = 1000 / 60;
const SPRING_FRAMES = 20;
const words = (list) => list.trim().split(/\s+/);

const animated = ({ after }) => ({
  ignores: words(`
    createAnimatedNode updateAnimatedNodeConfig connectAnimatedNodes disconnectAnimatedNodes dropAnimatedNode
    connectAnimatedNodeToView disconnectAnimatedNodeFromView restoreDefaultValues setAnimatedNodeValue
    setAnimatedNodeOffset flattenAnimatedNodeOffset extractAnimatedNodeOffset addAnimatedEventToView
    removeAnimatedEventFromView startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue
    startOperationBatch finishOperationBatch stopAnimation getValue`),
  startAnimatingNode(id, node, { frames, iterations, toValue }, done) {
    if (iterations === -1) return;
    after((frames?.length ?? SPRING_FRAMES) * FRAME_MS, () => done({ finished: true, value: toValue }));
  },
});

function reactNative(phone) {
  const { platform, state, link } = phone;
  const openURL = (url) => void state.handedOver.push(url);
  const no = (done) => done(false);
  return {
    PlatformConstants: {
      constants: {
        reactNativeVersion: { major: 0, minor: 83, patch: 0 },
        ...(platform === 'ios'
          ? { osVersion: '18.0', interfaceIdiom: 'phone' }
          : { Version: 35, uiMode: 'normal' }),
      },
    },
    DeviceInfo: { constants: { Dimensions: { window: WINDOW, screen: WINDOW } } },
    SourceCode: { constants: { scriptURL: 'file:///app/main.jsbundle' } },
    I18nManager: { constants: { isRTL: state.language === 'ar', doLeftAndRightSwapInRTL: true } },
    Appearance: { returns: { getColorScheme: 'light' } },
    AppState: { constants: { initialAppState: 'active' }, ignores: ['getCurrentAppState'] },
    ExceptionsManager: {},
    StatusBarManager: {
      constants: { HEIGHT: INSETS.top },
      ignores: words('setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible'),
    },
    [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: animated(phone),
    KeyboardObserver: {},
    ImageLoader: {},
    ...(platform === 'ios'
      ? {
          LinkingManager: { getInitialURL: () => link, openURL },
          AccessibilityManager: {
            getCurrentReduceMotionState: no,
            getCurrentVoiceOverState: no,
            ignores: ['announceForAccessibility'],
          },
          SettingsManager: { constants: { settings: {} } },
        }
      : {
          IntentAndroid: { getInitialURL: () => link, openURL },
          AccessibilityInfo: {
            isReduceMotionEnabled: no,
            isTouchExplorationEnabled: no,
            ignores: ['announceForAccessibility'],
          },
          DeviceEventManager: { ignores: ['invokeDefaultBackPressHandler'] },
          SoundManager: { ignores: ['playTouchSound'] },
        }),
  };
}

const libraries = {
  RNCSafeAreaContext: {
    constants: { initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...WINDOW } } },
  },
  RNSModule: {},
  RNGestureHandlerModule: {
    returns: { install: true },
    ignores: words('handleSetJSResponder handleClearJSResponder flushOperations'),
  },
  KeyboardController: { ignores: words('preload setInputMode setDefaultMode dismiss') },
  RNMapsAirModule: {},
  RNSVGSvgViewModule: {},
  RNSVGRenderableModule: {},
};

function expo({ state, link, appConfig }) {
  const handOver = (what) => void state.handedOver.push(what);
  return {
    ExponentConstants: { constants: { executionEnvironment: 'bare', manifest: appConfig } },
    ExpoLinking: { returns: { getLinkingURL: link } },
    ExpoLocalization: {
      returns: { getLocales: [{ languageCode: state.language, languageTag: state.language }] },
    },
    ExpoAsset: { downloadAsync: (url) => url },
    ExpoFontLoader: { returns: { getLoadedFonts: [] }, loadAsync() {} },
    ExpoSplashScreen: {
      ignores: ['hide', 'internalMaybeHideAsync'],
      preventAutoHideAsync() {},
      internalPreventAutoHideAsync() {},
    },
    ExpoCrypto: {},
    ExpoCryptoAES: { classes: ['EncryptionKey', 'SealedData'] },
    ExpoHaptics: { selectionAsync() {}, notificationAsync() {} },
    ExpoClipboard: { setStringAsync: handOver },
    ExpoPrint: {
      constants: { Orientation: {} },
      print: handOver,
      printToFileAsync: () => ({ uri: 'file:///cache/page.pdf' }),
    },
    ExpoSharing: { shareAsync: handOver },
    ExpoBlur: { view: {} },
    ExpoGlassEffect: { constants: { isLiquidGlassAvailable: false }, view: {} },
    ExpoLinearGradient: { view: {} },
    ExpoRouterNativeLinkPreview: { view: {} },
  };
}

export const systemModules = (phone) => ({
  turbo: { ...reactNative(phone), ...libraries },
  expo: expo(phone),
});
