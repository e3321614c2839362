export const NavigationBar = { setStyle: jest.fn(), setHidden: jest.fn() };
