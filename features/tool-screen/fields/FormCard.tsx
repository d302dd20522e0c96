import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { FieldGroup } from './FieldGroup';
import type { FormController } from './useFormController';

export function FormCard({ form }: { form: FormController }): ReactNode {
  return (
    <Card>
      <FieldGroup fields={form.fields} focus={form.focus} actions={form.actions} />
    </Card>
  );
}
