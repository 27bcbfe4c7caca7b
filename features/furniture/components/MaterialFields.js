import { useWatch } from 'react-hook-form';
import DecorField from './DecorField';
import FinishField from './FinishField';
import OptionField from './OptionField';
import ShadeField from './ShadeField';
import ThicknessWarning from './ThicknessWarning';

/** The finish, decor and thickness of material, which is 'front' or 'carcass'. */
export default function MaterialFields({ material, modules }) {
  const finish = useWatch({ name: `${material}Finish` });
  return (
    <>
      <FinishField
        name={`${material}Finish`}
        getDependentValues={() => ({ [`${material}DecorName`]: '' })}
      />
      {finish === 'coloured' && <ShadeField name={`${material}Shade`} />}
      <DecorField name={`${material}DecorName`} finish={finish} modules={modules} />
      <OptionField name={`${material}ThicknessMm`} />
      <ThicknessWarning name={`${material}ThicknessMm`} finish={finish} />
    </>
  );
}
