import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import type {UserProfile} from '../../domain/profile';
import {useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import {
  DeleteAccountDialog,
  EraseDataDialog,
  SignOutDialog,
} from './AccountDialogs';

export function AccountSection({
  profile,
}: {
  profile: UserProfile;
}): ReactElement {
  const isLocked = useAppSelector(selectIsSessionActive);
  const [dialog, setDialog] = useState<'signOut' | 'delete' | 'erase'>();
  const close = (): void => setDialog(undefined);
  return profile.isGuest ? (
    <>
      {isLocked && <Banner message="Finish your workout to erase your data." />}
      <Button
        label="Erase my data"
        variant="dangerText"
        isDisabled={isLocked}
        onPress={() => setDialog('erase')}
      />
      {dialog === 'erase' && <EraseDataDialog onClose={close} />}
    </>
  ) : (
    <>
      <SectionTitle>Account</SectionTitle>
      <ListGroup>
        <ListRow title="Signed in as" subtitle={profile.email} />
      </ListGroup>
      {isLocked && (
        <Banner message="Finish your workout to sign out or delete your account." />
      )}
      <Button
        label="Sign out"
        icon="logout"
        variant="secondary"
        isDisabled={isLocked}
        onPress={() => setDialog('signOut')}
      />
      <Button
        label="Delete account"
        variant="dangerText"
        isDisabled={isLocked}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </>
  );
}
