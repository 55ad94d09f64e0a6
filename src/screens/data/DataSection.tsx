import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {ListGroup} from '../../components/ListGroup';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {useTasks} from '../../contexts/RuntimeContext';
import {useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import {
  describeBackupFile,
  describeRestore,
  EMPTY_EXPORT,
  EXPORT_FAILURE,
  RESTORE_FAILURE,
  type Notice,
} from './exportText';
import {HealthRow} from './HealthRow';
import {useNoticeAction} from './useNoticeAction';

export function DataSection(): ReactElement {
  const {exporter} = useTasks();
  return (
    <>
      <SectionTitle>Your data</SectionTitle>
      <ListGroup>
        <HealthRow />
        <FileRow
          icon="table-arrow-right"
          title="Export a spreadsheet"
          subtitle="Every workout, as a CSV file"
          progressText="Preparing your spreadsheet…"
          failure={EXPORT_FAILURE}
          perform={async () =>
            (await exporter.shareCsv()) > 0 ? null : EMPTY_EXPORT
          }
        />
        <FileRow
          icon="tray-arrow-up"
          title="Back up to a file"
          subtitle="To keep, or for a new phone"
          progressText="Preparing your backup…"
          failure={EXPORT_FAILURE}
          perform={() => exporter.shareBackup().then(describeBackupFile)}
        />
        <FileRow
          icon="backup-restore"
          title="Restore a backup"
          subtitle="Only adds what’s missing"
          progressText="Restoring…"
          failure={RESTORE_FAILURE}
          perform={() =>
            exporter
              .restoreBackup()
              .then(result => result && describeRestore(result))
          }
        />
      </ListGroup>
    </>
  );
}

interface FileRowProps extends ListRowProps {
  progressText: string;
  failure: Notice;
  perform: () => Promise<Notice | null>;
}

function FileRow({
  progressText,
  failure,
  perform,
  ...row
}: FileRowProps): ReactElement {
  const {run, isRunning, dialog} = useNoticeAction(perform, failure);
  // A long history blocks the JavaScript thread for seconds, which would delay Stop.
  const isLocked = useAppSelector(selectIsSessionActive);
  if (isRunning) {
    return (
      <ListRow
        {...row}
        subtitle={progressText}
        trailing={<ActivityIndicator size={22} aria-label={progressText} />}
      />
    );
  }
  return (
    <>
      {isLocked ? (
        <ListRow
          {...row}
          titleColor="textSecondary"
          subtitle="Finish your workout first"
        />
      ) : (
        <ListRow {...row} onPress={run} />
      )}
      {dialog}
    </>
  );
}
