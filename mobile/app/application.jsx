import { Redirect } from 'expo-router';
import { lazy } from 'react';
import { useUser } from '../context/AppContext';
import { goBack } from '../utils/navigation';

const ApplicationScreen = lazy(() => import('../components/account/ApplicationScreen'));

export default function ApplyAgain() {
  return useUser().status === 'pending' ? <ApplicationScreen onSent={goBack} /> : <Redirect href="/" />;
}
