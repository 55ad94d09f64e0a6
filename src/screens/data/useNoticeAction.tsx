import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useServices} from '../../contexts/RuntimeContext';
import type {Notice} from './exportText';

interface NoticeAction {
  run: () => Promise<void>;
  isRunning: boolean;
  /** The outcome, until the user dismisses it. */
  dialog: ReactElement | null;
}

/** The progress of an action whose outcome or failure shows in a dialog. */
export function useNoticeAction(
  perform: () => Promise<Notice | null>,
  failure: Notice,
): NoticeAction {
  const {crashReporter} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function run(): Promise<void> {
    setIsRunning(true);
    try {
      setNotice(await perform());
    } catch (error) {
      crashReporter.recordError('service', error);
      setNotice(failure);
    }
    setIsRunning(false);
  }

  const dialog = notice && (
    <Dialog {...notice} onDismiss={() => setNotice(null)}>
      <Button label="OK" onPress={() => setNotice(null)} />
    </Dialog>
  );
  return {run, isRunning, dialog};
}
