import { clock } from '../../../src/platform/native/clock';

test('getCurrentDate follows the system time', () => {
  const expectedDate = new Date('2027-01-09T08:15:00');
  jest.setSystemTime(expectedDate);

  expect(clock.getCurrentDate()).toEqual(expectedDate);
});

test('getMonotonicMs reads performance.now', () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(1234);

  expect(clock.getMonotonicMs()).toBe(1234);
});
