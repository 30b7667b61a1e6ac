import { routes, studentFields, type Student } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { call } from '../../clients/api';
import { SaveButton } from '../../components/forms/SaveButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { rememberStudent, useStudent } from '../../context/schoolQueries';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { toast } from '../../utils/toast';
import { useZodForm } from '../../utils/useZodForm';

type Fields = z.output<typeof studentFields>;

const typedFields = studentFields.extend({
  externalId: z
    .string()
    .transform((text): Fields['externalId'] => text.trim() || null)
    .pipe(studentFields.shape.externalId),
  cardCode: z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(studentFields.shape.cardCode),
});

const NAME = { autoCapitalize: 'words', autoComplete: 'off' } as const;
const CODE = { autoCapitalize: 'none', autoComplete: 'off' } as const;

interface Props {
  student?: Student;
  send: (fields: Fields) => Promise<Student>;
  onSaved: (student: Student) => void;
}

function StudentForm({ student, send, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(typedFields, {
    firstName: student?.firstName ?? '',
    lastName: student?.lastName ?? '',
    className: student?.className ?? '',
    externalId: student?.externalId ?? '',
    cardCode: student?.cardCode ?? '',
  });
  const save = useSave(send, {
    form,
    fieldOf: { card_taken: 'cardCode', external_id_taken: 'externalId' },
    onSuccess: saved => {
      rememberStudent(saved);
      toast(t('common.saved'));
    },
    leave: onSaved,
  });
  const { isDirty, dirtyFields } = form.formState;
  useDiscardGuard(isDirty && !save.busy);

  // An untouched card is not sent: it may have been reissued since the form opened.
  const submit = form.handleSubmit(({ cardCode, ...fields }) =>
    save.run(dirtyFields.cardCode ? { ...fields, cardCode } : fields),
  );
  const input = (name: keyof Fields, hint?: string): ReactNode => (
    <TextField
      {...(name === 'firstName' || name === 'lastName' ? NAME : CODE)}
      autoCorrect={false}
      control={form.control}
      name={name}
      label={t(`office.form.${name}`)}
      hint={hint}
    />
  );

  return (
    <>
      {input('firstName')}
      {input('lastName')}
      {input('className')}
      {input('externalId', t('office.form.externalIdHint'))}
      {input(
        'cardCode',
        t(student ? 'office.form.cardHint' : 'office.form.newCardHint'),
      )}
      <SaveButton save={save} label={t('common.save')} onPress={submit} />
    </>
  );
}

export function NewStudent({
  navigation,
}: ScreenProps<'NewStudent'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('office.form.newTitle')}>
      <StudentForm
        send={body => call(routes.createStudent, { body })}
        onSaved={({ id }) =>
          navigation.replace('StudentRecord', { studentId: id })
        }
      />
    </Screen>
  );
}

export function EditStudent({
  route,
  navigation,
}: ScreenProps<'EditStudent'>): ReactNode {
  const id = route.params.studentId;
  const { t } = useTranslation();
  const query = useStudent(id);
  return (
    <Screen title={t('office.form.editTitle')} queries={[query]}>
      <Loaded query={query}>
        {student => (
          <StudentForm
            student={student}
            send={body => call(routes.updateStudent, { params: { id }, body })}
            onSaved={() => navigation.goBack()}
          />
        )}
      </Loaded>
    </Screen>
  );
}
