import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ChoiceList} from '../../components/ChoiceList';
import {FormIntro} from '../../components/FormIntro';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useTasks} from '../../contexts/RuntimeContext';
import {getMeasure} from '../../domain/measures';
import {
  applyProfileChanges,
  type ProfileChanges,
  type UserProfile,
} from '../../domain/profile';
import type {RootScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';
import {useAction} from '../forms/useAction';
import {UNIT_CHOICES} from '../profile/profileText';
import {MeasureSlider} from './MeasureSlider';
import {SETUP_PAGES, type SetupPage} from './setupPages';

/** One question. Next saves its answer, so that leaving early keeps the earlier ones. */
export function SetupScreen({
  navigation,
  route,
}: RootScreenProps<'Setup'>): ReactElement | null {
  const {pageIndex} = route.params;
  const {account} = useTasks();
  const profile = useAppSelector(selectProfile);
  const [changes, setChanges] = useState<ProfileChanges>({});
  const saving = useAction(() =>
    account.updateProfile(changes).then(showNextPage),
  );
  const page = SETUP_PAGES[pageIndex];
  const isLastPage = pageIndex === SETUP_PAGES.length - 1;
  const close = (): void => navigation.popToTop();

  function showNextPage(): void {
    return isLastPage
      ? close()
      : navigation.push('Setup', {pageIndex: pageIndex + 1});
  }

  if (!profile || !page) {
    return null;
  }
  return (
    <Screen
      header={<SetupHeader pageNumber={pageIndex + 1} onClose={close} />}
      footer={
        <>
          {saving.errorMessage ? (
            <Banner tone="error" message={saving.errorMessage} />
          ) : null}
          <View style={styles.buttons}>
            <Button
              label="Skip"
              variant="secondary"
              onPress={showNextPage}
              style={styles.skip}
            />
            <Button
              label={isLastPage ? 'Finish' : 'Next'}
              isLoading={saving.isRunning}
              onPress={saving.run}
              style={styles.next}
            />
          </View>
        </>
      }>
      <Question
        page={page}
        draft={applyProfileChanges(profile, changes)}
        onChange={change => setChanges(current => ({...current, ...change}))}
      />
    </Screen>
  );
}

interface HeaderProps {
  pageNumber: number;
  onClose: () => void;
}

function SetupHeader({pageNumber, onClose}: HeaderProps): ReactElement {
  return (
    <ScreenHeader
      subtitle={
        <ProgressBar
          progress={pageNumber / SETUP_PAGES.length}
          label={`Question ${pageNumber} of ${SETUP_PAGES.length}`}
          trackColor="ringTrack"
        />
      }
      action={
        <IconButton
          icon="close"
          label="Close setup"
          backgroundColor="surface"
          onPress={onClose}
        />
      }
    />
  );
}

interface QuestionProps {
  page: SetupPage;
  draft: UserProfile;
  onChange: (changes: ProfileChanges) => void;
}

function Question({page, draft, onChange}: QuestionProps): ReactElement {
  return (
    <>
      <FormIntro
        icon={page.icon}
        title={page.question}
        message={page.message}
      />
      {page.fields.length === 0 && (
        <ChoiceList
          choices={UNIT_CHOICES}
          value={draft.units}
          onChange={units => onChange({units})}
        />
      )}
      {page.fields.map(field => (
        <MeasureSlider
          key={field}
          measure={getMeasure(field, draft.units)}
          storedValue={draft[field]}
          onChange={value => onChange({[field]: value})}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.md},
  skip: {flexGrow: 1},
  next: {flexGrow: 3},
});
