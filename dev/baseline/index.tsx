import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { useEffect, useState } from 'react';
import { Text } from 'react-native';

/** An empty Expo app that opens one SQLite file. The launch benchmark compares Nearside with it. */
function BaselineApp() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void openDatabaseAsync('baseline.db')
      .then((database) => database.execAsync('CREATE TABLE IF NOT EXISTS notes (text TEXT)'))
      .then(() => setIsReady(true));
  }, []);
  return isReady ? <Text>Ready</Text> : null;
}

registerRootComponent(BaselineApp);
