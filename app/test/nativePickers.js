// Android's picker dialogs are native modules. These stand in for dialogs that stay open.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: () => new Promise(() => {}),
    dismiss: async () => true,
  }));
}
