import { fireEvent, screen } from '@testing-library/react-native';

// Each waits for its control to be there and enabled.
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
