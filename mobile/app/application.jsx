import { Redirect } from 'expo-router';
import ApplicationScreen from '../components/account/ApplicationScreen';
import { useUser } from '../context/AppContext';
import { goBack } from '../utils/navigation';

export default function ApplyAgain() {
  return useUser().status === 'pending' ? <ApplicationScreen onSent={goBack} /> : <Redirect href="/" />;
}
