import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ParentStackParams, ParentTabParams } from './parentParams';
import type { StaffStackParams, StaffTabParams } from './staffParams';

interface StudentTabParams {
  StudentHome: undefined;
  StudentHistory: undefined;
}

interface AuthParams {
  SignIn: undefined;
  Code: { challengeId: string } | undefined;
  Register: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
  Invitation: { token?: string } | undefined;
  Privacy: undefined;
}

interface AccountParams {
  EditName: undefined;
  ChangePassword: undefined;
  Support: { subject?: string; studentId?: string } | undefined;
  DeleteAccount: undefined;
}

// React Navigation needs a plain object type, which an interface is not.
type Plain<Params> = { [Name in keyof Params]: Params[Name] };

export type TabParams = Plain<
  ParentTabParams & StaffTabParams & StudentTabParams & { Account: undefined }
>;

export type StackParams = Plain<
  AuthParams &
    AccountParams &
    ParentStackParams &
    StaffStackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined }
>;

export type ScreenParams = Plain<StackParams & TabParams>;
export type ScreenName = keyof ScreenParams;

export type AppNavigation<Name extends ScreenName = ScreenName> =
  NativeStackNavigationProp<ScreenParams, Name>;

export interface ScreenProps<Name extends ScreenName> {
  navigation: AppNavigation<Name>;
  route: RouteProp<ScreenParams, Name>;
}
