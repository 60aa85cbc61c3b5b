import {
  getCategory,
  listGroups,
  type WorkCategory,
  type WorkRules,
} from '@mining-claims/core/work-tracker/work-rules';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SectionTitle } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ModalSheet } from '../../ui/ModalSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FormTextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { SelectField } from '../SelectField';
import type { EntryFormHandle } from './use-entry-form';

interface FieldProps {
  form: EntryFormHandle;
  rules: WorkRules;
}

export function CategoryField({ form, rules }: FieldProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedCategory = getCategory(
    rules,
    useWatch({ control: form.control, name: 'category' }),
  );

  function selectCategory({ id, units }: WorkCategory): void {
    const [unit, quantity] = form.getValues(['unit', 'quantity']);
    form.setValue('category', id);
    // A typed quantity keeps its unit where the new category offers none.
    const keepsUnit = units.length === 0 ? quantity !== '' : units.includes(unit ?? '');
    if (!keepsUnit) form.setValue('unit', units[0] ?? null);
    setIsExpanded(false);
  }

  return (
    <>
      <SelectField
        label="Category"
        value={selectedCategory.label}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(true)}
      />
      {isExpanded && (
        <ModalSheet title="Category" onClose={() => setIsExpanded(false)}>
          {listGroups(rules.categories).map((group) => (
            <Column key={group} gap="xs">
              <SectionTitle>{group}</SectionTitle>
              <Row isWrapping style={{ columnGap: SPACING.sm }}>
                {rules.categories
                  .filter((category) => category.group === group)
                  .map((category) => (
                    <Column key={category.id} style={{ maxWidth: '100%' }}>
                      <Chip
                        label={category.label}
                        isSelected={category === selectedCategory}
                        onPress={() => selectCategory(category)}
                      />
                    </Column>
                  ))}
              </Row>
            </Column>
          ))}
        </ModalSheet>
      )}
    </>
  );
}

/** Shown for a category that has units, and for as long as it holds text. */
export function QuantityField({ form, rules }: FieldProps): ReactNode {
  const { control } = form;
  const [categoryId, quantity, unit] = useWatch({
    control,
    name: ['category', 'quantity', 'unit'],
  });
  const { units } = getCategory(rules, categoryId);
  if (units.length === 0 && quantity === '') return null;
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="quantity"
        label="Quantity"
        inputMode="decimal"
        trailing={
          <Text color="textSecondary" style={{ paddingRight: 10 }}>
            {unit}
          </Text>
        }
      />
      {units.length > 1 && (
        <SegmentedControl
          label="Unit"
          options={units.map((value) => ({ value, label: value }))}
          value={unit}
          onChange={(value) => form.setValue('unit', value)}
        />
      )}
    </Column>
  );
}
