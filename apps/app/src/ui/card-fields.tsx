import { type CardInput, cardBrand, readCard } from '@cafe/domain/card';
import type { ReactElement } from 'react';
import { type ResolverResult, type UseFormReturn, useForm, useWatch } from 'react-hook-form';
import { useSite } from '../state/site';
import { formatCardNumber, formatExpiry, whileTyping } from './card-typing';
import { FormField, showProblems } from './form-field';
import { Row, Stack } from './layout';
import { Text } from './text';

export type CardForm = UseFormReturn<CardInput>;

const BLANK: CardInput = { number: '', expiry: '', securityCode: '' };
const DIGITS = { inputMode: 'numeric', autoCorrect: false, spellCheck: false } as const;

/**
 * The card lives in this form's memory alone. Its `handleSubmit` passes on only a readable one,
 * unless another way of paying means that no card is `needed`.
 */
export function useCardForm(needed = true): CardForm {
  return useForm({
    defaultValues: BLANK,
    resolver: (values) => (needed ? checkCard(values) : { values, errors: {} }),
  });
}

/** `path` is where the card was in the request. Returns whether any problem found a field. */
export function showCardProblems(
  error: unknown,
  form: CardForm,
  path: 'card' | 'payment.card',
): boolean {
  return showProblems(error, form.setError, {
    [`${path}.number`]: 'number',
    [`${path}.expiry`]: 'expiry',
    [`${path}.securityCode`]: 'securityCode',
  });
}

export function CardFields({ form }: { form: CardForm }): ReactElement {
  const { control } = form;
  const { number = '', expiry = '' } = useWatch({ control });
  const site = useSite().data;
  const brand = cardBrand(number);
  const testCard = site?.testCards[0];
  return (
    <Stack>
      <FormField
        {...DIGITS}
        control={control}
        name="number"
        label="Card number"
        autoComplete="cc-number"
        maxLength={40}
        format={whileTyping(formatCardNumber, number)}
        onBlur={() => form.setValue('number', formatCardNumber(number))}
        hint={testCard && `In this demo, use ${testCard.number}.`}
        trailing={
          brand && (
            <Text variant="smallStrong" color="muted">
              {brand.name}
            </Text>
          )
        }
      />
      <Row align="flex-start" wrap>
        <FormField
          {...DIGITS}
          grow
          control={control}
          name="expiry"
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          maxLength={12}
          format={whileTyping(formatExpiry, expiry)}
        />
        <FormField
          {...DIGITS}
          grow
          control={control}
          name="securityCode"
          label="Security code"
          placeholder={`${brand?.securityCodeLength ?? 3} digits`}
          autoComplete="cc-csc"
          maxLength={8}
        />
      </Row>
      {site?.cardNotice ? (
        <Text variant="small" color="muted">
          {site.cardNotice}
        </Text>
      ) : null}
    </Stack>
  );
}

function checkCard(values: CardInput): ResolverResult<CardInput> {
  const read = readCard(values, null);
  if ('card' in read) return { values, errors: {} };
  const errors = Object.entries(read.problems).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
}
