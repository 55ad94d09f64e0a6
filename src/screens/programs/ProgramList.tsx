import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {
  BUILT_IN_PROGRAMS,
  PROGRAM_LIMITS,
  STARTER_SEGMENTS,
  type Program,
} from '../../domain/program';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  choosePlan,
  selectChosenPlan,
  selectCustomPrograms,
  selectHaveProgramsFailed,
} from '../../store/programsSlice';
import type {RootState} from '../../store/store';
import {ProgramCard} from './ProgramCard';

interface Props {
  header: ReactNode;
  device: Device;
}

function selectCanAddProgram(state: RootState): boolean {
  const programs = selectCustomPrograms(state);
  return programs !== null && programs.length < PROGRAM_LIMITS.programCount;
}

export function ProgramList({header, device}: Props): ReactElement {
  const {programs} = useTasks();
  const navigation = useNavigation();
  const customPrograms = useAppSelector(selectCustomPrograms) ?? [];
  const canAddProgram = useAppSelector(selectCanAddProgram);
  useEffect(() => {
    void programs.load();
  }, [programs]);

  function createProgram(): void {
    const program = {id: createUuid(), name: '', segments: STARTER_SEGMENTS};
    navigation.navigate('EditProgram', {program, isNew: true});
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="New program"
          icon="plus"
          isDisabled={!canAddProgram}
          onPress={createProgram}
        />
      }>
      <StorageNotice />
      {customPrograms.length > 0 && <SectionTitle>Your programs</SectionTitle>}
      {customPrograms.map(program => (
        <ProgramOption key={program.id} program={program} device={device} />
      ))}
      {customPrograms.length > 0 && <SectionTitle>Ready-made</SectionTitle>}
      {BUILT_IN_PROGRAMS.map(program => (
        <ProgramOption key={program.id} program={program} device={device} />
      ))}
    </Screen>
  );
}

/** Says why no program can be added. */
function StorageNotice(): ReactElement | null {
  const {programs} = useTasks();
  const hasFailed = useAppSelector(selectHaveProgramsFailed);
  const programCount = useAppSelector(selectCustomPrograms)?.length;
  if (hasFailed) {
    return (
      <Banner
        tone="error"
        message="Couldn’t load your own programs."
        action={{label: 'Retry', onPress: () => programs.load()}}
      />
    );
  }
  return programCount === PROGRAM_LIMITS.programCount ? (
    <Banner
      message={`You can keep ${programCount} programs. Delete one to add another.`}
    />
  ) : null;
}

interface OptionProps {
  program: Program;
  device: Device;
}

function ProgramOption({program, device}: OptionProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const chosenPlan = useAppSelector(selectChosenPlan);
  const canAddProgram = useAppSelector(selectCanAddProgram);
  const editAction = {
    icon: 'pencil-outline',
    label: `Edit ${program.name}`,
    onPress: () => navigation.navigate('EditProgram', {program, isNew: false}),
  } as const;
  const copyAction = {
    icon: 'content-copy',
    label: `Copy ${program.name}`,
    onPress: () =>
      navigation.navigate('EditProgram', {
        program: {...program, id: createUuid(), name: `${program.name} copy`},
        isNew: true,
      }),
  } as const;
  const builtInAction = canAddProgram ? copyAction : undefined;
  return (
    <ProgramCard
      program={program}
      device={device}
      isSelected={
        chosenPlan?.kind === 'program' && chosenPlan.program.id === program.id
      }
      action={BUILT_IN_PROGRAMS.includes(program) ? builtInAction : editAction}
      onPress={() => {
        dispatch(choosePlan({kind: 'program', programId: program.id}));
        navigation.dispatch(StackActions.popTo('Control'));
      }}
    />
  );
}
