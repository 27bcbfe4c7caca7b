import { useWatch } from 'react-hook-form';
import Card from '../../../components/common/Card';
import { getModuleLevel } from '../../../lib/furniture/changeOptions';
import MaterialFields from './MaterialFields';
import OptionField from './OptionField';

/** The materials and handle style of module, and which of modules take them too. */
export default function AppearanceFields({ module, modules }) {
  const scope = useWatch({ name: 'scope' });
  const affectsHandles = module.kind !== 'panel' || scope !== 'module';
  return (
    <>
      {modules.length > 1 && (
        <OptionField name="scope" choices={['module', getModuleLevel(module), 'all']} />
      )}
      {affectsHandles && <OptionField name="handleStyle" />}
      <Card>
        <MaterialFields material="front" modules={modules} />
      </Card>
      <Card>
        <MaterialFields material="carcass" modules={modules} />
      </Card>
    </>
  );
}
