export { ConvertTeamScreen as default } from '../features/teams/convert-team-screen';
