import { createContext, use } from 'react';

// `{ config, user, format }`. The shell draws no screen until they are known.
export const AppContext = createContext({});

export const useConfig = () => use(AppContext).config;
export const useUser = () => use(AppContext).user;
export const useFormat = () => use(AppContext).format;
