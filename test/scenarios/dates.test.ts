/** @jest-environment ./test/support/MidnightClockChangeEnvironment.js */
import {shiftLocalDate} from '../../src/domain/localDate';
import {connectSimulatedDevice} from './connectSimulatedDevice';

test.each([
  ['no clock change', '2017-06-17', '00:20'],
  ['the start of daylight saving', '2017-10-14', '01:20'],
  ['the end of daylight saving', '2018-02-17', '23:20'],
])(
  'a 40-minute walk from 23:40 with %s counts once, on the date of its start',
  async (_title, localDate, expectedEndTime) => {
    const {phone, startByRemote} = await connectSimulatedDevice('ftmsPad', {
      startTime: new Date(`${localDate}T23:40`),
    });
    await startByRemote(3);
    await phone.advanceSec(2400.5);
    phone.workout.stop();

    const workouts = await phone.listWorkouts();
    expect(workouts).toMatchObject([{localDate, durationSec: 2400}]);
    const endTime = new Date(workouts[0].endedAt).toTimeString().slice(0, 5);
    expect(endTime).toBe(expectedEndTime);
    const activity = await phone.runtime.workouts.listActivity(
      phone.state.account.profile!.id,
      {from: localDate, to: shiftLocalDate(localDate, 1)},
    );
    expect(activity.map(day => day.steps > 0)).toEqual([true, false]);
  },
);

test('travel during a walk changes neither its date nor its duration', async () => {
  const {phone, startByRemote} = await connectSimulatedDevice('ftmsPad', {
    startTime: new Date('2017-06-17T23:40'),
  });
  await startByRemote(3);
  await phone.advanceSec(60);
  // The offset changes so that every time of the walk falls on the next date.
  const getDate = jest.spyOn(Date.prototype, 'getDate').mockReturnValue(18);
  await phone.advanceSec(60.5);
  phone.workout.stop();
  await phone.advanceSec(0);
  getDate.mockRestore();

  expect(await phone.listWorkouts()).toMatchObject([
    {localDate: '2017-06-17', durationSec: 120},
  ]);
});
