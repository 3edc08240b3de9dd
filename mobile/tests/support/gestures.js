import { fireEvent, screen } from '@testing-library/react-native';

// Each waits for its control to be there and enabled.
export const control = (name, role = 'button') => screen.findByRole(role, { name, disabled: false });

export const press = async (name, role) => fireEvent.press(await control(name, role));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
