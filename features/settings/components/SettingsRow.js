import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';

export default function SettingsRow({ icon, ...props }) {
  return <ListRow leading={<Icon name={icon} />} {...props} />;
}
