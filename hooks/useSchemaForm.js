import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

/** Returns a react-hook-form form. fieldSchemas maps each field name to its zod schema. */
export default function useSchemaForm(fieldSchemas, defaultValues) {
  return useForm({ defaultValues, resolver: zodResolver(z.object(fieldSchemas)) });
}
