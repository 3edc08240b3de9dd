import { Redirect } from 'expo-router';
import RequestForProvider from '../../components/provider/RequestForProvider';
import QuotesScreen from '../../components/quotes/QuotesScreen';
import { useUser } from '../../context/AppContext';

const SCREENS = { resident: QuotesScreen, provider: RequestForProvider };

export default function RequestRoute() {
  const RequestScreen = SCREENS[useUser().role];
  return RequestScreen ? <RequestScreen /> : <Redirect href="/" />;
}
