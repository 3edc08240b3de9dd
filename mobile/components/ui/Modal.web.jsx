import { codeOnDemand } from '../../hooks/codeOnDemand';

// No first screen opens with a sheet, so a browser fetches the library afterwards.
export const [loadModal, useModalLibrary] = codeOnDemand(() => import('react-native-modal'));

export function Modal(props) {
  const library = useModalLibrary();
  return library && <library.default {...props} />;
}
