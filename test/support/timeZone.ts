/** As Hermes behaves after the phone has moved to Nepal: `Intl` has the new zone, and `Date` the old. */
export const simulateOutdatedTimeZone = () =>
  jest.spyOn(Date.prototype, 'toLocaleTimeString').mockImplementation(function (this: Date) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeStyle: 'medium',
      timeZone: 'Asia/Kathmandu',
    });
    return format.format(this);
  });
