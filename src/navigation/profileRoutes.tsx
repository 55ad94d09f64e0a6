import {Stack} from './Stack';

export type ProfileParamList = {
  Profile: undefined;
};

export const profileRoutes = <Stack.Group>{null}</Stack.Group>;
