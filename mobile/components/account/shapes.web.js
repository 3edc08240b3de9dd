// A browser draws these itself, which keeps react-native-svg out of the first load.
export const [Circle, G, Path, Rect, Svg] = ['circle', 'g', 'path', 'rect', 'svg'];
