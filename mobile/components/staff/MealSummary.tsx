import { fullName, type Student } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useFormat } from '../../utils/useFormat';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { FigureCards } from '../FigureCards';
import { Text } from '../Text';

interface Props {
  student: Student;
  price: number;
  currency: string;
}

/** What a cashier checks at a glance: who this is, and whether they can pay. */
export function MealSummary({ student, price, currency }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = fullName(student);
  return (
    <>
      <Card style={layout.centered}>
        <Avatar name={name} size={72} />
        <View>
          <Text variant="title" level={2} align="center">
            {name}
          </Text>
          <Text variant="heading" color="secondary" align="center">
            {student.className || t('staff.noClass')}
          </Text>
        </View>
      </Card>
      <FigureCards
        figures={[
          {
            label: t('common.balance'),
            value: format.money(student.balance, currency),
          },
          { label: t('staff.mealPrice'), value: format.money(price, currency) },
        ]}
      />
    </>
  );
}
