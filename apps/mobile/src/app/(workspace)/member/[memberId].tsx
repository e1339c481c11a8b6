export { MemberScreen as default } from '../../../features/teams/members/member-screen';
