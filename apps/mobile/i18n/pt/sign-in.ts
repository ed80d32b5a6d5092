import { introduction } from '@junk-market/domain/wording/introduction/pt';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  google: 'Entrar com o Google',
  busy: 'Entrando…',
  failed: 'Não foi possível entrar, tente de novo',
  expired: 'Entre de novo para continuar. Seus rascunhos estão guardados.',
  language: 'Idioma',
  languageFailed: 'Não foi possível baixar esse idioma. Confira sua conexão e tente de novo.',
  privacy: introduction.privacy,
  tryOut: {
    title: 'Modo de teste',
    about:
      'Esta cópia só funciona no seu computador. Qualquer pessoa pode entrar com qualquer nome.',
    samples: 'Use uma pessoa de exemplo',
    seller: 'Vendedor',
    buyer: 'Catador',
    name: 'Ou digite qualquer nome',
    nameMissing: 'Digite um nome primeiro',
    signIn: 'Entrar',
    secondWindow: 'Teste o outro lado em outra janela',
  },
};
