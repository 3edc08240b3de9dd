export const fonts = {
  regular: 'ReadexRegular',
  medium: 'ReadexMedium',
  bold: 'ReadexSemiBold',
  icons: 'MaterialDesignIcons',
};
