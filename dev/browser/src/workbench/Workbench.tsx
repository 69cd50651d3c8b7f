import { FONTS } from '@frostlane/app/src/App';
import { Notice } from '@frostlane/app/src/components/Notice';
import { forgetCache } from '@frostlane/app/src/store/kept-cache';
import { deskRoutes, type PhoneName, PHONES } from '@frostlane/dev-server/desk-routes';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { phoneStorage, phoneTokenStore } from '../phone/storage';
import { GpsPanel } from './GpsPanel';
import { Introduction } from './Introduction';
import { LoginsPanel, VehicleHints } from './LoginsPanel';
import { MailboxPanel } from './MailboxPanel';
import { PhoneFrame } from './PhoneFrame';
import { StaffPanel } from './StaffPanel';
import { useDesk } from './use-desk';

export function Workbench({ deskUrl }: { deskUrl: string }): ReactNode {
  const [fontsLoaded] = useFonts(FONTS);
  const { desk, problem } = useDesk(deskUrl);
  const [switchedOn, setSwitchedOn] = useState({ customer: true, driver: true });

  /** The phone is off meanwhile, so that it writes nothing more of its last user. */
  async function signIn(phone: PhoneName, email: string): Promise<void> {
    setSwitchedOn((phones) => ({ ...phones, [phone]: false }));
    const session = await desk?.act(deskRoutes.signIn, { email });
    if (session) {
      await forgetCache(phoneStorage(phone));
      await phoneTokenStore(phone).write(session.token);
    }
    setSwitchedOn((phones) => ({ ...phones, [phone]: true }));
  }

  const notice = problem && <Notice tone="danger" title={problem} />;
  if (!fontsLoaded || !desk) return notice;
  return (
    <View className="flex-1 flex-row justify-center gap-4 overflow-x-auto bg-tile px-4 py-2">
      {PHONES.map((phone) => (
        <PhoneFrame key={phone} desk={desk} phone={phone} switchedOn={switchedOn[phone]} />
      ))}
      <ScrollView
        className="min-w-[330px] max-w-[760px] basis-[330px]"
        contentContainerClassName="flex-row flex-wrap gap-3 py-2"
      >
        <View className="min-w-[300px] flex-1 gap-3">
          <Introduction />
          {notice}
          <VehicleHints desk={desk} onSignIn={signIn} />
          <LoginsPanel desk={desk} onSignIn={signIn} />
          <GpsPanel />
        </View>
        <View className="min-w-[300px] flex-1 gap-3">
          <StaffPanel desk={desk} />
          <MailboxPanel letters={desk.letters} />
        </View>
      </ScrollView>
    </View>
  );
}
