export const TabScene = ({ children }) => children;
