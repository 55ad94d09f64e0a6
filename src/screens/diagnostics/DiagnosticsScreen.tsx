import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import type {RootScreenProps} from '../../navigation/routes';
import {selectUnits} from '../../store/accountSlice';
import {selectSavedDevices} from '../../store/devicesSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';
import {listDiagnosticSections} from './listDiagnosticSections';

export function DiagnosticsScreen({
  navigation,
  route,
}: RootScreenProps<'Diagnostics'>): ReactElement {
  const units = useAppSelector(selectUnits);
  const device = useAppSelector(state =>
    selectSavedDevices(state).find(({id}) => id === route.params.deviceId),
  );
  const header = <ScreenHeader title="Diagnostics" />;
  if (!device) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="bluetooth-off"
          title="This device was removed"
          message="Its details are no longer on this phone.">
          <Button
            label="Add it again"
            icon="plus"
            onPress={() => navigation.replace('AddDevice')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ShareLogButton device={device} />}>
      {listDiagnosticSections(device, units).flatMap(({title, rows}) => [
        <SectionTitle key={`${title} title`}>{title}</SectionTitle>,
        <ListGroup key={title}>
          {rows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>,
      ])}
      <AppText variant="caption" color="textSecondary">
        The connection log lists the latest messages between your phone and this
        device, without addresses or serial numbers. Share it right after a
        problem to help us fix it.
      </AppText>
    </Screen>
  );
}

function ShareLogButton({device}: {device: Device}): ReactElement {
  const {connector, files, crashReporter} = useServices();
  const dispatch = useAppDispatch();
  async function shareLog(): Promise<void> {
    try {
      await files.shareFile({
        name: `treadle-${device.protocol}-log.json`,
        mimeType: 'application/json',
        text: connector.exportFrameLog(device.bleId),
      });
    } catch (error) {
      crashReporter.recordError('service', error);
      dispatch(showToast('Couldn’t share the log. Please try again.'));
    }
  }
  return (
    <Button
      label="Share connection log"
      icon="share-variant"
      onPress={shareLog}
    />
  );
}
