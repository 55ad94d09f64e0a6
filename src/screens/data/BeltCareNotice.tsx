import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {calculateUsedHours} from '../../domain/beltCare';
import type {Device} from '../../domain/device';
import {selectDueBelts} from '../../store/beltCareSlice';
import {useAppSelector} from '../../store/hooks';
import {BeltCareDoneDialog} from './BeltCareDialogs';

/** One banner for each pad whose belt care is due. */
export function BeltCareNotice(): ReactElement {
  const dueBelts = useAppSelector(selectDueBelts);
  const [selectedDevice, setSelectedDevice] = useState<Device>();
  return (
    <>
      {dueBelts.map(({device, care}) => (
        <Banner
          key={device.id}
          tone="warning"
          icon="water"
          title="Belt care is due"
          message={`Lubricate ${device.name}. It has run ${calculateUsedHours(care)} hours.`}
          action={{
            label: 'Mark as done',
            onPress: () => setSelectedDevice(device),
          }}
        />
      ))}
      {selectedDevice && (
        <BeltCareDoneDialog
          device={selectedDevice}
          onClose={() => setSelectedDevice(undefined)}
        />
      )}
    </>
  );
}
