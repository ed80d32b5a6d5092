import { introduction } from '@junk-market/domain/wording/introduction/pt';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  name: 'Seu nome',
  start: 'Começar',
  invited: 'Pessoas novas entram com um cartão da administração.',
  join: {
    button: 'Tenho conta ou cartão',
    title: 'Sua conta',
    byCard: 'Com cartão: aponte a câmera para ele ou digite os números.',
    byDevice: 'Com um aparelho já conectado: abra nele “Perfil” e depois “Meus aparelhos”.',
    byOperator: 'Sem nenhum dos dois, peça outro cartão à administração.',
    code: 'Código',
    next: 'Avançar',
    passkey: 'Usar uma chave de acesso',
    noPasskey: 'Nenhuma chave de acesso foi usada. Tente de novo ou use um código.',
    as: 'Você é {{name}}?',
    about:
      'Só funciona uma vez, então use o seu celular. Se esta página abriu dentro de um app de conversa, abra-a primeiro no navegador.',
    already: 'Este aparelho já está na conta de {{name}}. O código não foi usado.',
    spent: 'Este aparelho já está em uma conta. Esse código não vale mais.',
    someoneElse:
      'Este código é de {{name}}, mas este aparelho está em outra conta. Para usá-lo aqui, saia primeiro. O código não foi usado.',
    operator: 'Administre este mercado',
    operatorAbout: 'Este link dá a você a administração. Só funciona uma vez.',
    becomeOperator: 'Assumir a administração',
  },
  google: 'Entrar com o Google',
  busy: 'Entrando…',
  failed: 'Não foi possível entrar, tente de novo',
  expired: 'Entre de novo para continuar. Seus rascunhos estão guardados.',
  removed:
    'Este aparelho saiu da conta. Se você tem conta, volte com um cartão, uma chave de acesso ou outro aparelho.',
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
