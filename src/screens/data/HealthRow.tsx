import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {ListRow} from '../../components/ListRow';
import {Toggle} from '../../components/Toggle';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import {selectHealthStatus, type HealthStatus} from '../../store/healthSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settingsSlice';
import {spacing} from '../../theme/tokens';
import type {Notice} from './exportText';
import {useNoticeAction} from './useNoticeAction';

interface Problem extends Notice {
  actionLabel: string;
  action: 'requestAccess' | 'refresh';
}

function findProblem(status: HealthStatus): Problem | null {
  if (status.availability === 'needsInstall') {
    return {
      title: 'App needed',
      message: 'Your walks wait until it is installed or updated.',
      actionLabel: 'Install',
      action: 'requestAccess',
    };
  }
  if (status.isDenied) {
    return {
      title: 'Access is off',
      message: 'Allow workouts, steps, distance and calories.',
      actionLabel: 'Allow',
      action: 'requestAccess',
    };
  }
  return status.hasFailed
    ? {
        title: 'Not up to date',
        message: 'Your walks are safe here. Treadle keeps trying.',
        actionLabel: 'Retry',
        action: 'refresh',
      }
    : null;
}

export function HealthRow(): ReactElement {
  const {health} = useTasks();
  const {storeName} = useServices().health;
  const status = useAppSelector(selectHealthStatus);
  const {isHealthExportEnabled} = useAppSelector(selectSettings);
  const isUnsupported = status.availability === 'unsupported';
  const isOn = isHealthExportEnabled && !isUnsupported;
  const problem = isOn ? findProblem(status) : null;
  const failure = {
    title: 'That didn’t work',
    message: `Treadle couldn’t change its link to ${storeName}. Please try again.`,
  };
  const toggle = useNoticeAction(
    () => (isOn ? health.disable() : health.enable()).then(() => null),
    failure,
  );
  const remedy = useNoticeAction(
    () => health[problem?.action ?? 'refresh']().then(() => null),
    failure,
  );
  return (
    <>
      <ListRow
        icon="heart"
        title={storeName}
        subtitle={
          isUnsupported ? 'Not available on this phone' : 'Adds each new walk'
        }
        trailing={
          <Toggle
            label={storeName}
            isOn={isOn}
            isDisabled={isUnsupported || toggle.isRunning}
            onChange={toggle.run}
          />
        }
      />
      {problem && (
        <View style={styles.problem}>
          <Banner
            tone="warning"
            title={problem.title}
            message={problem.message}
            action={{label: problem.actionLabel, onPress: remedy.run}}
          />
        </View>
      )}
      {toggle.dialog}
      {remedy.dialog}
    </>
  );
}

const styles = StyleSheet.create({problem: {paddingBottom: spacing.md}});
