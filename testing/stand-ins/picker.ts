/** The native half of Android's date and time dialogs. On iOS the picker is a view, which needs no stand-in. */
export const androidPicker = { shown: undefined };

export default {
  open: (options) =>
    new Promise((resolve) => {
      const choose = (timestamp) => resolve({ action: "dateSetAction", timestamp, utcOffset: 0 });
      androidPicker.shown = { options, choose };
    }),
};
