import {shiftLocalDate, toLocalDate} from '../../src/domain/localDate';
import {connectSimulatedDevice} from './connectSimulatedDevice';

const DAY_MS = 24 * 3600 * 1000;

/** The evenings of 2027 before each clock change in the test's time zone. */
const eveningsBeforeClockChanges = Array.from(
  {length: 365},
  (_, index) => new Date(2027, 0, index + 1, 23, 40),
).filter(
  evening =>
    evening.getTimezoneOffset() !==
    new Date(evening.getTime() + DAY_MS).getTimezoneOffset(),
);

async function walkFor40Minutes(startTime: Date, onHalfway = () => {}) {
  const {phone, startByRemote} = await connectSimulatedDevice('ftmsPad', {
    startTime,
  });
  await startByRemote(3);
  await phone.advanceSec(1200);
  onHalfway();
  await phone.advanceSec(1200.5);
  phone.workout.stop();
  return phone;
}

test.each([new Date(2027, 5, 17, 23, 40), ...eveningsBeforeClockChanges])(
  'a walk through the midnight after %s counts on the date of its start',
  async startTime => {
    const phone = await walkFor40Minutes(startTime);

    const localDate = toLocalDate(startTime);
    expect(await phone.listWorkouts()).toMatchObject([
      {localDate, durationSec: 2400},
    ]);
    const activity = await phone.runtime.workouts.listActivity(
      phone.state.account.profile!.id,
      {from: localDate, to: shiftLocalDate(localDate, 1)},
    );
    expect(activity.map(day => day.steps > 0)).toEqual([true, false]);
  },
);

test('a change of the local time during a walk changes neither its date nor its duration', async () => {
  const getDate = jest.spyOn(Date.prototype, 'getDate');
  const phone = await walkFor40Minutes(new Date(2027, 5, 17, 23, 40), () =>
    // The offset changes so that every time of the walk falls on the next date.
    getDate.mockReturnValue(18),
  );
  await phone.advanceSec(0);
  getDate.mockRestore();

  expect(await phone.listWorkouts()).toMatchObject([
    {localDate: '2027-06-17', durationSec: 2400},
  ]);
});
