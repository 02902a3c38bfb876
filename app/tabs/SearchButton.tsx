import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/Buttons/IconButton';

export function SearchButton() {
  const navigation = useNavigation();
  return <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />;
}
