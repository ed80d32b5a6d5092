import type { Appearance, Stripe, StripeElementLocale, StripeElements } from '@stripe/stripe-js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTheme } from '@/ui/theme';
import { fontSizes, sizes } from '@/ui/tokens';
import { loadScript } from '../browser/load-script';
import type { CardPayment, CardResult, CardSetup } from './types';

interface Checkout {
  stripe: Stripe;
  elements: StripeElements;
}

function useAppearance(): Appearance {
  const { scheme, colors, textScale } = useTheme();
  return useMemo(
    () => ({
      theme: scheme === 'dark' ? 'night' : 'stripe',
      variables: {
        colorPrimary: colors.carbon,
        colorBackground: colors.paper,
        colorText: colors.ink,
        colorDanger: colors.red,
        borderRadius: `${sizes.corner}px`,
        fontSizeBase: `${fontSizes.body * textScale}px`,
      },
    }),
    [scheme, colors, textScale],
  );
}

async function confirm({ stripe, elements }: Checkout): Promise<CardResult> {
  const { error } = await stripe.confirmPayment({
    elements,
    redirect: 'if_required',
    confirmParams: { return_url: window.location.href },
  });
  const intent = error?.payment_intent?.status;
  if (!error || intent === 'succeeded') return { status: 'paid' };
  const notCharged =
    ['card_error', 'validation_error'].includes(error.type) || intent === 'requires_payment_method';
  return notCharged ? { status: 'refused', reason: error.message } : { status: 'unknown' };
}

export function useCardPayment(setup: CardSetup): CardPayment {
  const { scriptUrl, publishableKey, clientSecret, language } = setup;
  const appearance = useAppearance();
  const [host, setHost] = useState<HTMLDivElement | null>(null);
  const [state, setState] = useState<CardPayment['state']>('loading');
  const checkout = useRef<Checkout>(undefined);

  useEffect(() => {
    if (!host) return;
    let current = true;
    const mount = async () => {
      await loadScript(scriptUrl);
      if (!current) return undefined;
      // Stripe falls back to the browser's language when it lacks this one.
      const stripe = window.Stripe?.(publishableKey, { locale: language as StripeElementLocale });
      if (!stripe) throw new Error(`${scriptUrl} is not Stripe.js.`);
      const elements = stripe.elements({ clientSecret, appearance });
      const element = elements.create('payment');
      element.on('ready', () => setState('ready'));
      element.on('loaderror', () => setState('unavailable'));
      element.mount(host);
      checkout.current = { stripe, elements };
      return element;
    };
    setState('loading');
    const mounted = mount().catch(() => setState('unavailable'));
    return () => {
      current = false;
      checkout.current = undefined;
      void mounted.then((element) => element?.destroy());
    };
  }, [host, scriptUrl, publishableKey, clientSecret, language, appearance]);

  const pay = async (): Promise<CardResult> => {
    if (!checkout.current) return { status: 'cancelled' };
    return confirm(checkout.current).catch(() => ({ status: 'unknown' }));
  };
  return { form: <div ref={setHost} />, state, pay };
}
