import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export type Router = NativeStackNavigationProp<StackRoutes>;

export function useRouter(): Router {
  return useNavigation<Router>();
}

export function goHome(router: Router): void {
  router.popTo('Tabs', { screen: 'Home' });
}
