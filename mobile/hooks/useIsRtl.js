import { LocaleDirContext } from '@react-navigation/native';
import { use } from 'react';

export const useIsRtl = () => use(LocaleDirContext) === 'rtl';
