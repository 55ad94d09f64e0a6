import {
  renderControlScreen,
  startSession,
} from '../../../test/support/controlSteps';
import * as AppTextModule from '../../components/AppText';
import * as ScreenModule from '../../components/Screen';
import * as TouchableModule from '../../components/Touchable';

afterEach(() => jest.restoreAllMocks());

test.each([
  {screenName: 'Control', taps: []},
  {screenName: 'History under the session bar', taps: ['Back', 'History']},
])(
  'on $screenName a status re-renders figures, and no screen or control',
  async ({taps}) => {
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    const renderScreen = jest.spyOn(ScreenModule, 'Screen');
    const renderControl = jest.spyOn(TouchableModule, 'Touchable');
    const {app} = await renderControlScreen();
    await startSession(app, 10);
    for (const name of taps) {
      await app.tap(name);
    }
    jest.clearAllMocks();

    await app.advance(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toContain(
      '0:11',
    );
    expect(renderScreen).toHaveBeenCalledTimes(0);
    expect(renderControl).toHaveBeenCalledTimes(0);
  },
);
