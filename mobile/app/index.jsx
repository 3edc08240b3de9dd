import { Redirect } from 'expo-router';
import { useUser } from '../context/AppContext';
import { startPath } from '../utils/navigation';

export default function Start() {
  return <Redirect href={startPath(useUser().role)} />;
}
