import BackupScreen from '../../screens/BackupScreen';

export default [{ name: 'Backup', component: BackupScreen }];
