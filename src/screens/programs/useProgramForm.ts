import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useMemo, useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import type {Units} from '../../domain/profile';
import type {Program, Segment} from '../../domain/program';
import {
  createProgramFormSchema,
  createSegmentFormSchema,
  toProgramValues,
  type ProgramValues,
} from '../../domain/programForm';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';

export interface ProgramEditor {
  form: UseFormReturn<ProgramValues, unknown, Program>;
  units: Units;
  /** Undefined for a segment whose text is invalid. */
  segments: Array<Segment | undefined>;
  /** The segment whose fields show. */
  selectedIndex?: number;
  selectSegment: (index?: number) => void;
}

export function useProgramForm(program: Program): ProgramEditor {
  // A sync can change the units while the user types.
  const [units] = useState(useAppSelector(selectUnits));
  const [selectedIndex, selectSegment] = useState<number>();
  const {programSchema, segmentSchema} = useMemo(
    () => ({
      programSchema: createProgramFormSchema(units),
      segmentSchema: createSegmentFormSchema(units),
    }),
    [units],
  );
  const form = useForm<ProgramValues, unknown, Program>({
    resolver: zodResolver(programSchema),
    defaultValues: toProgramValues(program, units),
    mode: 'onTouched',
  });
  const {control, trigger, getFieldState} = form;
  const values = useWatch({control, name: 'segments'});
  // A duration error spans several fields, and an edit revalidates only its own.
  useEffect(() => {
    if (getFieldState('segments').invalid) {
      void trigger('segments');
    }
  }, [values, trigger, getFieldState]);
  const segments = values.map(value => segmentSchema.safeParse(value).data);
  return {form, units, segments, selectedIndex, selectSegment};
}
