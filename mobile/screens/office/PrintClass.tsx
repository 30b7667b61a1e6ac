import { routes } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { printCards, printLetters } from '../../clients/printing';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/forms/SaveButton';
import { Select } from '../../components/forms/Select';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useQuery } from '../../context/useQuery';
import { useSave } from '../../context/useSave';

const PRINTERS = { cards: printCards, letters: printLetters };

function PrintCard({
  kind,
  className,
}: {
  kind: keyof typeof PRINTERS;
  className: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const print = useSave(() => PRINTERS[kind]({ className }, className), {
    invalidates: false,
  });
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t(`office.print.${kind}`)}
      </Text>
      <Text color="secondary">{t(`office.print.${kind}Help`)}</Text>
      <SaveButton
        icon="printer"
        save={print}
        label={t(`office.print.${kind}Action`)}
        onPress={print.run}
      />
    </Card>
  );
}

export function PrintClass(): ReactNode {
  const { t } = useTranslation();
  const classes = useQuery(routes.listClasses, {}, { pollMs: false });
  const [className, setClassName] = useState<string>();
  return (
    <Screen title={t('office.print.title')} queries={[classes]}>
      <Loaded query={classes}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="users"
              title={t('office.students.none')}
              message={t('office.students.noneHelp')}
            />
          ) : (
            <>
              <Select
                label={t('office.form.className')}
                options={[
                  {
                    value: undefined,
                    label: t('office.print.everyone', {
                      number: items.reduce(
                        (sum, { students }) => sum + students,
                        0,
                      ),
                    }),
                  },
                  ...items.map(({ name, students }) => ({
                    value: name,
                    label: `${name || t('staff.noClass')} (${students})`,
                  })),
                ]}
                value={className}
                onChange={setClassName}
              />
              <PrintCard kind="cards" className={className} />
              <PrintCard kind="letters" className={className} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
