import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {Toggle} from '../../components/Toggle';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Settings} from '../../domain/settings';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settingsSlice';
import type {ColorName} from '../../theme/colors';
import {useFailureToast} from '../forms/useFailureToast';

interface RowText {
  title: string;
  subtitle: string;
}

interface Props extends RowText {
  subtitleColor?: ColorName;
  isOn: boolean;
  /** A rejection shows a toast. Without it the toggle is disabled. */
  onChange?: (isOn: boolean) => Promise<void>;
}

export function ToggleRow({isOn, onChange, ...text}: Props): ReactElement {
  const showFailure = useFailureToast();
  return (
    <ListRow
      {...text}
      trailing={
        <Toggle
          label={text.title}
          isOn={isOn}
          isDisabled={!onChange}
          onChange={value => onChange?.(value).catch(showFailure)}
        />
      }
    />
  );
}

/** A toggle for one of the phone's settings. */
export function SettingToggleRow({
  name,
  ...text
}: RowText & {name: keyof Settings}): ReactElement {
  const {settings} = useTasks();
  const isOn = useAppSelector(state => selectSettings(state)[name]);
  return (
    <ToggleRow
      {...text}
      isOn={isOn}
      onChange={value => settings.update({[name]: value})}
    />
  );
}
