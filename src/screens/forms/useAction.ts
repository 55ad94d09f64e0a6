import {useState} from 'react';
import {describeError} from '../../api/RequestError';

interface Action {
  run: () => Promise<void>;
  isRunning: boolean;
  /** Text for the user about the last failure. */
  errorMessage?: string;
}

/** The progress and the failure of a button's asynchronous action. */
export function useAction(perform: () => Promise<void>): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({isRunning: false});

  async function run(): Promise<void> {
    setState({isRunning: true});
    try {
      await perform();
      setState({isRunning: false});
    } catch (error) {
      setState({isRunning: false, errorMessage: describeError(error)});
    }
  }

  return {run, ...state};
}
