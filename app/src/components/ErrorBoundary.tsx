import { roadClosed } from '@frostlane/core/art';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { t } from '../i18n';
import type { Storage } from '../services/device';
import { forgetCache } from '../store/kept-cache';
import { Art } from './Art';
import { EmptyState } from './EmptyState';
import { HideSplash } from './HideSplash';

export class ErrorBoundary extends Component<{ storage: Storage; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  // The cached answer may be what could not be drawn.
  restart = (): Promise<void> =>
    forgetCache(this.props.storage).finally(() => this.setState({ crashed: false }));

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScrollView className="bg-white" contentContainerClassName="grow px-edge py-12">
        <EmptyState
          art={<Art svg={roadClosed} width={160} />}
          title={t('common.crashed')}
          body={t('common.crashedBody')}
          action={{ label: t('common.restart'), onPress: this.restart }}
        />
        <HideSplash />
      </ScrollView>
    );
  }
}
