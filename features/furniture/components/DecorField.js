import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../components/common/ChoiceField';
import FormField from '../../../components/common/FormField';
import { foldText } from '../../../utils/text';

function listDecorNames(modules, finish) {
  const parts = modules.flatMap((module) =>
    module.parts.filter((part) => part.decorName && part.finish === finish),
  );
  return uniqBy([...new Set(parts.map((part) => part.decorName))], foldText);
}

/** A decor name. Those that modules already use are offered, as a misspelt one takes its own sheets. */
export default function DecorField({ name, finish, modules }) {
  const { t } = useTranslation();
  const decorNames = useMemo(() => listDecorNames(modules, finish), [modules, finish]);
  return (
    <>
      <FormField
        name={name}
        label={t(`furniture.options.${name}`)}
        placeholder={t('furniture.optional')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {decorNames.length > 0 && (
        <ChoiceField
          name={name}
          label={t('furniture.decorsInUse')}
          options={decorNames.map((value) => ({ value, label: value }))}
        />
      )}
    </>
  );
}
